export const map = { zoomIn: '放大', zoomOut: '縮小' };
