import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { sampleWalker } from '@/dev/samples/sampleWalker';
import { gameStateOf } from '@/game/walker/gameState';
import { widgetFactsOf } from '@/game/widget/widgetFacts';
import { pagesOf } from '@/widgets/ios/pages';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'];

const namesIn = (pattern, ...files) =>
  files.flatMap((file) => readFileSync(`node_modules/${file}.swift`, 'utf8').match(pattern));

const everyNode = (node) =>
  node?.type ? [node, ...[node.props.children].flat().flatMap(everyNode)] : [];

test('the released layout runs in the extension’s own runtime, and uses only what its Swift draws', () => {
  const render = runInNewContext(
    execFileSync(process.execPath, ['test/widgets/extensionScript.cjs'], { encoding: 'utf8' }),
  );
  const { walker } = sampleWalker(21, { now: Date.parse('2026-06-01T13:00Z'), zone: 'UTC' });
  const pages = pagesOf(widgetFactsOf(walker, gameStateOf(walker)), walker.today.date);
  const nodes = [{}, { ...pages.at(-1), steps: 20_500 }, ...pages].flatMap((page) =>
    FAMILIES.flatMap((widgetFamily) =>
      ['fullColor', 'vibrant'].flatMap((widgetRenderingMode) =>
        everyNode(render(page, { widgetFamily, widgetRenderingMode })),
      ),
    ),
  );
  expect(nodes.map(({ props }) => props.text)).toEqual(
    expect.arrayContaining([
      'Cairnstep',
      walker.today.steps.toLocaleString(),
      '20,500',
      'Open app',
    ]),
  );

  const views = namesIn(/(?<=case ")\w+/g, 'expo-widgets/ios/Widgets/DynamicView');
  expect(nodes.filter(({ type }) => !views.includes(type))).toEqual([]);
  const modifiers = namesIn(
    /(?<=register\(")\w+/g,
    '@expo/ui/ios/Modifiers/ViewModifierRegistry',
    'expo-widgets/ios/Widgets/WidgetModifiers',
  );
  const used = nodes.flatMap(({ props }) => props.modifiers ?? []);
  expect(used.filter(({ $type }) => !modifiers.includes($type))).toEqual([]);
});
