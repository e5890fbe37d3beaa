export { TimeOffScreen as default } from '../../src/screens/settings/TimeOffScreen';
