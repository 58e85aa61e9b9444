import { ofProperty, press, type Scene, type Shot, tap } from './support/shot';

const next = tap('common.next');

async function typeTown(scene: Scene) {
  const { page, t } = scene;
  await page.getByRole('textbox', { name: t('properties.fields.name') }).fill('Sea View Flat');
  await next(scene);
  await page.getByRole('textbox', { name: t('properties.address.town') }).fill('cas');
  await page.getByRole('button', { name: /^Cascais/ }).waitFor();
}

async function answerUpTo(step: number, scene: Scene) {
  const { page, t } = scene;
  await typeTown(scene);
  await page.getByRole('button', { name: /^Cascais/ }).click();
  await page.getByRole('textbox', { name: t('properties.address.street') }).fill('4 Rua da Saudade');
  for (let at = 2; at < step; at += 1) await next(scene);
}

const atLoft = (screen: string) => ofProperty('harbourLoft', screen);

export const shots: Shot[] = [
  { name: 'list', who: 'owner', path: '/properties' },
  { name: 'add-name', who: 'owner', path: '/add-property' },
  { name: 'add-town', who: 'owner', path: '/add-property', steps: typeTown },
  { name: 'add-address', who: 'owner', path: '/add-property', steps: (scene) => answerUpTo(2, scene) },
  { name: 'add-rooms', who: 'owner', path: '/add-property', steps: (scene) => answerUpTo(3, scene) },
  { name: 'add-guests', who: 'owner', path: '/add-property', steps: (scene) => answerUpTo(4, scene) },
  { name: 'add-pets', who: 'owner', path: '/add-property', steps: (scene) => answerUpTo(5, scene) },
  { name: 'team-tab', who: 'owner', path: atLoft('team') },
  {
    name: 'team-tab-unstaffed',
    who: 'owner',
    path: ofProperty('pineCottage', 'team'),
  },
  { name: 'menu', who: 'owner', path: atLoft('team'), steps: tap('properties.menu') },
  { name: 'edit', who: 'owner', path: atLoft('edit') },
  {
    name: 'time-zone',
    who: 'owner',
    path: atLoft('edit'),
    steps: (scene) => press(scene, scene.t('properties.fields.timeZone')),
  },
  { name: 'address', who: 'owner', path: atLoft('address') },
  {
    name: 'coordinates',
    who: 'owner',
    path: atLoft('address'),
    steps: tap('properties.position.paste'),
  },
  { name: 'archive', who: 'owner', path: ({ organisationId }) => `/organisations/${organisationId}/archive` },
  { name: 'own-clients', who: 'ines', path: '/clients' },
];
