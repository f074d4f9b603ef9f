import { expect, test } from './support/fixtures';

async function dragAddSheet(page, distance) {
  await page.getByRole('button', { name: 'Add a ride' }).click();
  const heading = page.getByRole('dialog').getByRole('heading');
  await heading.hover();
  const { x, y, height } = await heading.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2 + distance, { steps: distance / 2 });
  await page.mouse.up();
}

test('a long drag closes a sheet', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { screen: 'Activities' });

  await dragAddSheet(page, 120);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet returns after a short drag', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { screen: 'Activities' });

  await dragAddSheet(page, 60);

  await expect(page.getByRole('dialog').getByRole('button').last()).toBeInViewport({ ratio: 1 });
});
