export { ScreenStack as default } from '@/src/components/ScreenStack';

export const unstable_settings = { anchor: 'index' };
