export { IncidentListScreen as default } from '@/screens/incidents/IncidentListScreen';
