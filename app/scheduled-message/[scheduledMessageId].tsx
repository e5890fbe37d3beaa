export { EditScheduledMessageScreen as default } from '../../src/screens/scheduled/ScheduledMessageScreen';
