import { endpoints } from '@ripieno/core';
import { createGroup, createUser } from '../support/factories';
import { expect, findText, pressButton, test } from '../support/journey';
import { findWork } from '../support/works';

test('a toast without an action takes no tap', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/invite` });
  await pressButton(phone, 'Copy code');
  await expect(findText(phone, 'Code copied')).toHaveCSS('pointer-events', 'none');
});

test('a sliding toast never covers the bottom bar', async ({ server, openDevice }) => {
  const user = await createUser(server);
  const work = await findWork(server, 'finlandia');
  await user.call(endpoints.saveWorkAlert, { params: { workId: work.id } });
  const phone = await openDevice({ user, path: '/alerts' });
  await phone.evaluate(() => {
    window.coveredFrameCount = 0;
    const sampleFrame = () => {
      const elements = [10, 35, 60].map((offset) =>
        document.elementFromPoint(100, innerHeight - offset),
      );
      if (elements.some((element) => element.closest('[role=status]'))) window.coveredFrameCount++;
      requestAnimationFrame(sampleFrame);
    };
    sampleFrame();
  });
  await pressButton(phone, 'Turn off the alert for Finlandia');
  await findText(phone, 'Alert turned off').hover();
  expect(await phone.evaluate(() => window.coveredFrameCount)).toBe(0);
});
