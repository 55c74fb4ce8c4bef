export const attachments = {
  sources: { camera: 'Take a photo', library: 'Choose photos', document: 'Choose a PDF' },
  cameraDenied: 'Esen can’t use the camera. You can allow it in Settings.',
  unreadable: 'We couldn’t open that file. Please choose another.',
  tooLarge: '“{{name}}” is too large. The limit is 10 MB.',
  openFile: 'Open {{name}}',
  photoFailed: 'This photo didn’t load.',
  photoPosition: '{{position}} of {{total}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
} as const;
