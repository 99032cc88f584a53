export const isMirrored = () => document.dir === 'rtl';
