export { TabLayout as default } from '../../src/screens/tabs/TabLayout';
