export { QuoteScreen as default } from '../../src/screens/quotes/QuoteScreen';
