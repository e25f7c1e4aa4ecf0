export { ReportScreen as default } from '@/components/stats/ReportScreen';
