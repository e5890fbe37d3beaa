export { ScheduledMessagesScreen as default } from '../src/screens/scheduled/ScheduledMessagesScreen';
