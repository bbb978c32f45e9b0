export { RideSummaryScreen as default } from '@/screens/history/RideSummaryScreen';
