export { ReplyScreen as default } from '../../src/screens/settings/ReplyScreen';
