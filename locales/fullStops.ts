import { i18n } from '@lingui/core';

// A name that is set apart from its sentence ends in U+2069.
const TWO_STOPS = /([^.]\.\u2069?)\.(?=\s|$)/g;

const translate = i18n._.bind(i18n);

// A date, a time or a name can end in a full stop of its own, as "4. Okt." does, which then also
// ends the sentence. No message can know that, and every macro compiles to this one call.
i18n._ = ((...message: Parameters<typeof translate>) =>
  translate(...message).replace(TWO_STOPS, '$1')) as typeof translate;
