/** Tags only label a ride. None restricts who may see or join it. */
export const RIDE_TAGS = ['no_drop', 'beginners', 'women'];

export const BRING_ITEMS = [
  'helmet',
  'lights',
  'spare_tube',
  'cash',
  'snacks',
  'warm_layer',
  'lock',
  'train_bag',
];
