export { IncidentDetailsScreen as default } from '@/screens/incidents/IncidentDetailsScreen';
