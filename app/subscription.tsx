export { SubscriptionScreen as default } from '../src/screens/subscription/SubscriptionScreen';
