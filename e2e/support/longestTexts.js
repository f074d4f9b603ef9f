/** A display name of the maximum length, 30 characters. */
export const LONGEST_NAME = 'Maximiliana Featherstonehaughs';

/** A ride title of the maximum length, 60 characters. */
export const LONGEST_TITLE = 'Miura peninsula coast loop with a tuna lunch stop at Misaki!';
