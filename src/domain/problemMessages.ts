import { MIN_SHORT_SIDE_PX } from '../../contract/photo';
import { MAX_CLOSET_ITEM_COUNT } from './closet/closetItem';
import type { ProblemCode } from './problem';

export interface ProblemMessage {
  title: string;
  advice: string;
}

const TIMEOUT_MESSAGE: ProblemMessage = {
  title: 'That took too long',
  advice: 'Check your connection and retry. It won’t count twice.',
};

export const PROBLEM_MESSAGES: Record<ProblemCode, ProblemMessage> = {
  no_face: {
    title: 'No face found',
    advice: 'Face the camera in good light, with your whole face in the photo.',
  },
  multiple_faces: {
    title: 'Several faces, use a solo selfie',
    advice: 'Choose a photo with only you in it.',
  },
  photo_underexposed: { title: 'Too dark', advice: 'Face a window or turn on more light.' },
  face_not_frontal: {
    title: 'Look straight at the camera',
    advice: 'Hold the phone at eye level and keep your head upright.',
  },
  grayscale_photo: {
    title: 'Use a color photo',
    advice: 'We can’t read your coloring in black and white.',
  },
  photo_too_small: {
    title: 'This photo is too small',
    advice: `Use the original. Its shorter side needs ${MIN_SHORT_SIDE_PX.selfie} pixels for a selfie, ${MIN_SHORT_SIDE_PX.body} for a full-body photo and ${MIN_SHORT_SIDE_PX.garment} for clothes.`,
  },
  photo_too_large: { title: 'This photo is too large', advice: 'Choose a smaller one.' },
  unreadable_photo: {
    title: 'We can’t open this photo',
    advice: 'The file may be damaged or in an unusual format. Choose another one.',
  },
  photo_missing: { title: 'That photo is no longer here', advice: 'Take or choose it again.' },
  hair_not_visible: {
    title: 'We can’t see your hair',
    advice: 'This needs a photo that shows your hair. We never remove a head covering.',
  },
  hair_not_tied_back: {
    title: 'Tie your hair back for short cuts',
    advice: 'Take a new selfie with your hair off your face and shoulders.',
  },
  framing_too_tight: {
    title: 'We need a little more room',
    advice: 'Use a photo that shows your whole head and your shoulders.',
  },
  no_body: {
    title: 'We can’t see you in this photo',
    advice: 'Use a photo of you standing, from head to toe.',
  },
  body_out_of_frame: {
    title: 'Step back a little',
    advice: 'Your photo has to show the part of you that this piece covers.',
  },
  body_not_frontal: {
    title: 'Stand facing the camera',
    advice: 'Stand upright with your arms slightly away from your sides.',
  },
  no_garment: {
    title: 'No clothing found',
    advice: 'Show the whole piece, laid flat or hanging against a plain background.',
  },
  garment_unsupported: {
    title: 'This piece can’t be tried on',
    advice: 'Choose a top, jacket, dress, skirt, shorts or trousers.',
  },
  scene_rejected: {
    title: 'Try a different scene',
    advice: 'Describe a place, without other people, public figures or nudity.',
  },
  scene_unsupported: {
    title: 'We can’t draw that place yet',
    advice: 'Nothing was used. Try one of these.',
  },
  result_rejected: {
    title: "We couldn't make a good result, nothing was used",
    advice: 'Try again, or use a different photo.',
  },
  subscription_required: {
    title: 'This needs a subscription',
    advice: 'Subscribe or restore your purchase to continue.',
  },
  allowance_exhausted: {
    title: 'You’ve used this week’s photos',
    advice: 'Your allowance refills every week.',
  },
  rate_limited: {
    title: 'That’s a lot at once',
    advice: 'Wait a minute and retry. Try-ons also have a daily limit.',
  },
  network_unavailable: { title: 'We lost the connection', advice: TIMEOUT_MESSAGE.advice },
  timeout: TIMEOUT_MESSAGE,
  deadline_exceeded: TIMEOUT_MESSAGE,
  internal_error: {
    title: 'Something went wrong on our side',
    advice: 'Nothing was used. Please retry.',
  },
  unauthenticated: { title: 'We couldn’t sign you in', advice: 'Check your connection and retry.' },
  invalid_request: {
    title: 'We couldn’t use that request',
    advice: 'Try another option, or update the app.',
  },
  method_not_allowed: { title: 'This version is out of date', advice: 'Please update the app.' },
  storage_failed: {
    title: 'We couldn’t save that',
    advice: 'Your phone may be full. Free up some space and try again.',
  },
  closet_full: {
    title: 'Your closet is full',
    advice: `It holds ${MAX_CLOSET_ITEM_COUNT} pieces. Delete one to add another.`,
  },
  camera_failed: {
    title: 'The camera didn’t respond',
    advice: 'Try again, or choose a photo from your library.',
  },
  library_failed: {
    title: 'We couldn’t open your photos',
    advice: 'Check photo access in system settings and try again.',
  },
  gallery_denied: {
    title: 'Becoming can’t add to your photos',
    advice: 'Allow it in system settings, then save again.',
  },
  gallery_failed: {
    title: 'Not saved to your photos',
    advice: 'Your phone may be full. Free up some space and try again.',
  },
  store_unavailable: {
    title: 'The store is unavailable',
    advice: 'Subscriptions can’t be bought on this phone yet.',
  },
  store_unreachable: {
    title: 'We can’t reach the store',
    advice: 'Check your connection and try again.',
  },
  purchase_refused: {
    title: 'The store declined the purchase',
    advice: 'You weren’t charged. Check your payment method and try again.',
  },
  purchase_pending: {
    title: 'Your purchase is waiting for approval',
    advice: 'Everything unlocks as soon as the store confirms it.',
  },
  invalid_receipt: {
    title: 'We couldn’t confirm your purchase',
    advice: 'If you were charged, tap Restore purchases.',
  },
  nothing_to_restore: {
    title: 'No subscription to restore',
    advice: 'Check that you’re signed in to the store account you bought it with.',
  },
  unknown: { title: 'Something went wrong', advice: 'Please try again.' },
};
