import { ofProperty, press, type Shot, tap } from './support/shot';

const at = (screen: string) => ({ who: 'owner', path: ofProperty('gardenStudio', screen) }) as const;

export const shots: Shot[] = [
  { name: 'tab', ...at('checklist') },
  { name: 'task', ...at('checklist'), steps: tap('library.tasks.air') },
  {
    name: 'room-menu',
    ...at('checklist'),
    steps: (scene) =>
      press(scene, scene.t('checklists.actionsFor', { name: scene.t('library.rooms.kitchen') })),
  },
  { name: 'library', ...at('library') },
  { name: 'library-theme', ...at('library/floors') },
  { name: 'copy', ...at('checklist'), steps: tap('checklists.copy.title') },
  {
    name: 'copied',
    ...at('checklist'),
    leavesTraces: true,
    async steps(scene) {
      await tap('checklists.copy.title')(scene);
      await scene.page.getByRole('radio', { name: scene.company.pineCottage.name }).click();
      await tap('checklists.copy.action')(scene);
    },
  },
];
