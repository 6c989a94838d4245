import { App } from '@/app/App';
import { registerRootComponent } from 'expo';

import { PreviewFrame } from './PreviewFrame';
import { consumePreviewOptions } from './previewOptions';
import { createPreviewServices } from './stand-ins/createPreviewServices';

const services = createPreviewServices(consumePreviewOptions());

registerRootComponent(() => (
  <PreviewFrame>
    <App services={services} />
  </PreviewFrame>
));
