export { HoursScreen as default } from '../../src/screens/settings/HoursScreen';
