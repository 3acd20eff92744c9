import './preview/preview.css';
import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { createPreviewServices } from './preview/createPreviewServices';
import { previewOptionsSchema } from './preview/previewOptions';

async function startPreview(): Promise<void> {
  const options = previewOptionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );
  if (!options.success) {
    document.body.innerText = `Invalid query parameter\n${z.prettifyError(options.error)}`;
    return;
  }
  const services = await createPreviewServices(options.data);
  window.previewServices = services;
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
