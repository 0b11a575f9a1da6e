/** The `hint` of a request whose photo is meant to be a label, whatever it looks like. */
export const LABEL_HINT = 'nutrition label';
