export { CalendarScreen as default } from '../../src/screens/calendar/CalendarScreen';
