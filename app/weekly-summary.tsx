export { WeeklySummaryScreen as default } from '../src/screens/weeklySummary/WeeklySummaryScreen';
