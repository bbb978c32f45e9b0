import { buildPreview } from './previewSession';

buildPreview();
