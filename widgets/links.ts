export const HOME_LINK = 'cairnstep://';
