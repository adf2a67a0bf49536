export { AnalyzerLayout as default } from '@/src/analyzer/AnalyzerLayout';

export const unstable_settings = { anchor: 'index' };
