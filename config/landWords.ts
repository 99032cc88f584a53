import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { EachLandmark, LandId } from './lands';

interface LandWords {
  name: MessageDescriptor;
  /** Said of its animal, while that is out. */
  company: MessageDescriptor;
  /** A short name for the bar, and what the scene shows. */
  landmarks: EachLandmark<[name: MessageDescriptor, description: MessageDescriptor]>;
}

export const LAND_WORDS: Record<LandId, LandWords> = {
  Meadow: {
    name: msg({ message: 'Meadow', context: 'land' }),
    company: msg`A rabbit walks with you`,
    landmarks: [
      [msg({ message: 'Cottage', context: 'waymark' }), msg`a cottage with a red door`],
      [msg({ message: 'Apple tree', context: 'waymark' }), msg`a bench under an apple tree`],
      [msg({ message: 'Duck pond', context: 'waymark' }), msg`a duck pond`],
      [msg({ message: 'Gate', context: 'waymark' }), msg`a gate to the lane`],
      [msg({ message: 'Windmill', context: 'waymark' }), msg`a windmill`],
    ],
  },
  Woodland: {
    name: msg({ message: 'Woodland', context: 'land' }),
    company: msg`A fox walks with you`,
    landmarks: [
      [msg({ message: 'Old oak', context: 'waymark' }), msg`an old oak`],
      [msg({ message: 'Signpost', context: 'waymark' }), msg`an owl’s signpost`],
      [msg({ message: 'Ferns', context: 'waymark' }), msg`a bank of ferns`],
      [msg({ message: 'Camp', context: 'waymark' }), msg`a scout’s camp`],
      [msg({ message: 'Lookout', context: 'waymark' }), msg`a lookout tower`],
    ],
  },
  River: {
    name: msg({ message: 'River', context: 'land' }),
    company: msg`An otter walks with you`,
    landmarks: [
      [msg({ message: 'Stepping stones', context: 'waymark' }), msg`stepping stones`],
      [msg({ message: 'Ford', context: 'waymark' }), msg`a heron’s ford`],
      [msg({ message: 'Mill inn', context: 'waymark' }), msg`an inn at the mill`],
      [msg({ message: 'Stone bridge', context: 'waymark' }), msg`a stone bridge`],
      [msg({ message: 'Waterfall', context: 'waymark' }), msg`a waterfall`],
    ],
  },
  Canyon: {
    name: msg({ message: 'Canyon', context: 'land' }),
    company: msg`A roadrunner walks with you`,
    landmarks: [
      [msg({ message: 'Oasis', context: 'waymark' }), msg`an oasis`],
      [msg({ message: 'Mesa', context: 'waymark' }), msg`a mesa`],
      [msg({ message: 'Nomad’s tent', context: 'waymark' }), msg`a nomad’s tent`],
      [msg({ message: 'Rock arch', context: 'waymark' }), msg`a rock arch`],
      [msg({ message: 'Rope bridge', context: 'waymark' }), msg`a rope bridge`],
    ],
  },
  Highland: {
    name: msg({ message: 'Highland', context: 'land' }),
    company: msg`A shaggy calf walks with you`,
    landmarks: [
      [msg({ message: 'Sheep hill', context: 'waymark' }), msg`a hill of sheep`],
      [msg({ message: 'Standing stones', context: 'waymark' }), msg`standing stones`],
      [msg({ message: 'Stag’s ridge', context: 'waymark' }), msg`a stag on the ridge`],
      [msg({ message: 'Beacon', context: 'waymark' }), msg`a beacon`],
      [msg({ message: 'Warden’s keep', context: 'waymark' }), msg`a warden’s keep`],
    ],
  },
  Summit: {
    name: msg({ message: 'Summit', context: 'land' }),
    company: msg`An ibex walks with you`,
    landmarks: [
      [msg({ message: 'Ice cave', context: 'waymark' }), msg`an ice cave`],
      [msg({ message: 'Balloon', context: 'waymark' }), msg`a hot-air balloon`],
      [msg({ message: 'Peak', context: 'waymark' }), msg`a flag on the peak`],
      [msg({ message: 'Eagle’s pass', context: 'waymark' }), msg`an eagle’s pass`],
      [msg({ message: 'Observatory', context: 'waymark' }), msg`an observatory`],
    ],
  },
  Coast: {
    name: msg({ message: 'Coast', context: 'land' }),
    company: msg`A puffin walks with you`,
    landmarks: [
      [msg({ message: 'Beach huts', context: 'waymark' }), msg`a row of beach huts`],
      [msg({ message: 'Shipwreck', context: 'waymark' }), msg`an old shipwreck`],
      [msg({ message: 'Lighthouse', context: 'waymark' }), msg`a lighthouse`],
      [msg({ message: 'Harbour', context: 'waymark' }), msg`a fishing harbour`],
      [msg({ message: 'Whale bay', context: 'waymark' }), msg`a whale in the bay`],
    ],
  },
  Vineyards: {
    name: msg({ message: 'Vineyards', context: 'land' }),
    company: msg`A hedgehog walks with you`,
    landmarks: [
      [msg({ message: 'Grape cart', context: 'waymark' }), msg`a cart of grapes`],
      [msg({ message: 'Pergola', context: 'waymark' }), msg`a table under a pergola`],
      [msg({ message: 'Wine cellar', context: 'waymark' }), msg`a wine cellar`],
      [msg({ message: 'Hill village', context: 'waymark' }), msg`a village on a hill`],
      [msg({ message: 'Château', context: 'waymark' }), msg`a château`],
    ],
  },
  Lakes: {
    name: msg({ message: 'Lakes', context: 'land' }),
    company: msg`A duck walks with you`,
    landmarks: [
      [msg({ message: 'Boathouse', context: 'waymark' }), msg`a red boathouse`],
      [msg({ message: 'Willow', context: 'waymark' }), msg`a swan under a willow`],
      [msg({ message: 'Regatta', context: 'waymark' }), msg`a regatta`],
      [msg({ message: 'Island chapel', context: 'waymark' }), msg`an island chapel`],
      [msg({ message: 'Steamer', context: 'waymark' }), msg`a paddle steamer`],
    ],
  },
  Jungle: {
    name: msg({ message: 'Jungle', context: 'land' }),
    company: msg`A tiger cub walks with you`,
    landmarks: [
      [msg({ message: 'Giant flower', context: 'waymark' }), msg`a giant flower`],
      [msg({ message: 'Toucan’s perch', context: 'waymark' }), msg`a toucan’s perch`],
      [msg({ message: 'Tree house', context: 'waymark' }), msg`a tree house`],
      [msg({ message: 'Stone head', context: 'waymark' }), msg`a great stone head`],
      [msg({ message: 'Temple', context: 'waymark' }), msg`a lost temple`],
    ],
  },
  Volcano: {
    name: msg({ message: 'Volcano', context: 'land' }),
    company: msg`A tortoise walks with you`,
    landmarks: [
      [msg({ message: 'Basalt columns', context: 'waymark' }), msg`basalt columns`],
      [msg({ message: 'Geyser', context: 'waymark' }), msg`a geyser`],
      [msg({ message: 'Hot spring', context: 'waymark' }), msg`a hot spring`],
      [msg({ message: 'Lava fall', context: 'waymark' }), msg`a fall of lava`],
      [msg({ message: 'Crater', context: 'waymark' }), msg`a smoking crater`],
    ],
  },
  Tundra: {
    name: msg({ message: 'Tundra', context: 'land' }),
    company: msg`A reindeer walks with you`,
    landmarks: [
      [msg({ message: 'Stone giant', context: 'waymark' }), msg`a giant of stacked stones`],
      [msg({ message: 'Dog sled', context: 'waymark' }), msg`a dog sled`],
      [msg({ message: 'Igloo', context: 'waymark' }), msg`an igloo`],
      [msg({ message: 'Ice floe', context: 'waymark' }), msg`a polar bear’s ice floe`],
      [msg({ message: 'Aurora', context: 'waymark' }), msg`a cabin under the aurora`],
    ],
  },
};
