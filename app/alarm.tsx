export { AlarmScreen as default } from '@/screens/alarm/AlarmScreen';
