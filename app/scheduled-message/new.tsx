export { NewScheduledMessageScreen as default } from '../../src/screens/scheduled/ScheduledMessageScreen';
