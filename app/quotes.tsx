export { QuotesScreen as default } from '../src/screens/quotes/QuotesScreen';
