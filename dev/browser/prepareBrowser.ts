import { Appearance } from 'react-native';

declare const CanvasKitInit: () => Promise<unknown>;

/** Supplies what a phone has and a browser lacks. It must finish before the first route loads. */
export async function prepareBrowser(): Promise<void> {
  // react-native-web has no native controls to recolour.
  Appearance.setColorScheme = () => {};

  // Its Switch ignores `thumbColor` while on, and its text fields get a focus ring and do not grow.
  const style = document.createElement('style');
  style.textContent = `
    div:has(+ input[role='switch']) { background-color: white !important }
    input, textarea { outline: none }
    textarea { field-sizing: content }`;
  document.head.append(style);

  // Skia's own loader imports `fs`, which would break the phone bundle of this shared entry.
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/canvaskit.js', onload, onerror }));
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
