export { HealthScreen as default } from '../../features/audit/HealthScreen';
