export type MediaResponseCode =
  'unsupported_photo' | 'unsupported_video' | 'media_too_large' | 'photo_limit_exceeded';
