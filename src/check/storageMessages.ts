export const SAVE_FAILURE_MESSAGE = 'Could not save. Free some space on the phone and try again.';
export const DELETE_FAILURE_MESSAGE = 'Could not delete. Try again.';
