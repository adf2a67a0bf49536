export { AnalyzerScreen as default } from '@/src/analyzer/AnalyzerScreen';
