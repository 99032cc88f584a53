import { useState } from 'react';

import { strideFromCourse, strideFromHeight } from '@/game/walker/stride';
import type { Units } from '@/types/walker';
import { readQuantity, unitSymbol } from '@/utils/typing/quantity';

export type StrideMethod = 'height' | 'course';
type Entry = 'heightCm' | 'courseCm' | 'courseSteps';

export function useStrideEstimate(units: Units) {
  const [method, setMethod] = useState<StrideMethod>('height');
  const [texts, setTexts] = useState({ heightCm: '', courseCm: '', courseSteps: '' });
  const [showsErrors, setShowsErrors] = useState(false);

  const read = (name: Entry) => readQuantity(name, texts[name], units);
  const [height, course, steps] = [read('heightCm'), read('courseCm'), read('courseSteps')];
  const hasCourse = course.ok && steps.ok;
  const estimates = {
    height: height.ok ? strideFromHeight(height.value) : null,
    course: hasCourse ? strideFromCourse(course.value, steps.value) : null,
  };

  return {
    method,
    strideCm: estimates[method],
    isImplausible: method === 'course' && hasCourse && estimates.course === null,
    showErrors: () => setShowsErrors(true),
    setMethod(next: StrideMethod) {
      setMethod(next);
      setShowsErrors(false);
    },
    field(name: Entry) {
      const entry = read(name);
      return {
        value: texts[name],
        unit: unitSymbol(name, units),
        error: showsErrors && !entry.ok ? entry.problem : undefined,
        onChangeText: (text: string) => setTexts({ ...texts, [name]: text }),
      };
    },
  };
}
