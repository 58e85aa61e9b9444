import type { Shot } from './support/shot';

type Scene = Parameters<NonNullable<Shot['steps']>>[0];

const next = ({ page, t }: Scene) =>
  page.getByRole('button', { name: t('common.next'), exact: true }).click();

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

const openMenu = ({ page, t }: Scene) => page.getByRole('button', { name: t('properties.menu') }).click();
const atLoft =
  (place: string): Shot['path'] =>
  ({ harbourLoft }) =>
    `/properties/${harbourLoft.id}/${place}`;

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
    path: ({ pineCottage }) => `/properties/${pineCottage.id}/team`,
  },
  { name: 'menu', who: 'owner', path: atLoft('team'), steps: openMenu },
  { name: 'edit', who: 'owner', path: atLoft('edit') },
  {
    name: 'time-zone',
    who: 'owner',
    path: atLoft('edit'),
    steps: ({ page, t }) => page.getByRole('button', { name: t('properties.fields.timeZone') }).click(),
  },
  { name: 'address', who: 'owner', path: atLoft('address') },
  {
    name: 'coordinates',
    who: 'owner',
    path: atLoft('address'),
    steps: ({ page, t }) => page.getByRole('button', { name: t('properties.position.paste') }).click(),
  },
  { name: 'archive', who: 'owner', path: ({ organisationId }) => `/organisations/${organisationId}/archive` },
  { name: 'own-clients', who: 'ines', path: '/clients' },
];
