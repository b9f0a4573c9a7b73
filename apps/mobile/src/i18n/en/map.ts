import type { map as source } from '../zh-Hant/map';

export const map: typeof source = { zoomIn: 'Zoom in', zoomOut: 'Zoom out' };
