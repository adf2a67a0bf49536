import { startPreview } from './startPreview';

export default async function setUpPreview(): Promise<void> {
  process.env.PREVIEW_URL = await startPreview();
}
