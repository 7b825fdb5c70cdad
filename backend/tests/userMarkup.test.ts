import { endpoints } from '@ripieno/core';
import { sendAnnouncement } from '@ripieno/test/support/announcements';
import { createConcert } from '@ripieno/test/support/concerts';
import { sendBill } from '@ripieno/test/support/dues';
import { createGroup, createMember } from '@ripieno/test/support/factories';
import { readPdfText } from '@ripieno/test/support/pdfText';
import contentDisposition from 'content-disposition';
import { expect, test, vi } from 'vitest';
import { renderAppPage } from '../src/documents/appPage';
import type { Mail } from '../src/ports/mailSender';
import { server } from './server';

const MARKUP = '"><img src=x onerror=alert(1)>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;img src=x onerror=alert(1)&gt;';

async function mailAnnouncement(input: { title: string; body?: string }): Promise<Mail> {
  const group = await createGroup(server);
  const { email } = await createMember(server, group);
  const sendSpy = vi.spyOn(server.context.mailSender, 'send');
  await sendAnnouncement(group, input);
  server.clock.advanceTime({ minutes: 11 });
  await server.runDueJobs();
  return sendSpy.mock.calls.flat().find((mail) => mail.to === email);
}

async function downloadProgramme(title: string): Promise<Response> {
  const group = await createGroup(server);
  const { params } = await createConcert(server, group, { title });
  return group.manager.request(endpoints.downloadProgramme, { params });
}

test('markup is escaped in mail', async () => {
  const { html } = await mailAnnouncement({ title: MARKUP, body: MARKUP });
  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<img');
});

test('a line break cannot add a mail header', async () => {
  const { subject } = await mailAnnouncement({ title: 'Hello\rBcc: a@example.org\nX: y' });
  expect(subject).toBe('Hello Bcc: a@example.org X: y · Harbour Sinfonia');
});

test('markup is escaped in a link preview', () => {
  const html = renderAppPage('<title></title>', { title: MARKUP, description: MARKUP }, server.url);
  expect(html).toContain(`content="${ESCAPED_MARKUP}"`);
  expect(html).not.toContain('<img');
});

test('a formula stays text in the dues CSV', async () => {
  const group = await createGroup(server);
  await sendBill(server, group, [group.manager], { item: '=1+1' });
  const response = await group.manager.request(endpoints.exportDues, {
    params: group.params,
    query: {},
  });
  expect(await response.text()).toContain(",'=1+1,");
});

test.each(['\n', '\r', '\r\n'])(
  'the line break %j cannot add a calendar entry',
  async (lineBreak) => {
    const group = await createGroup(server);
    const text = ['Gala', 'END:VEVENT', 'BEGIN:VEVENT', 'SUMMARY:Forged'].join(lineBreak);
    const { params } = await createConcert(server, group, { title: text, venue: text });
    const response = await group.manager.request(endpoints.getPerformanceCalendar, { params });
    expect((await response.text()).match(/^BEGIN:VEVENT/gm)).toHaveLength(1);
  },
);

test('PDF operators and markup are printed as text', async () => {
  const title = '<b>Gala</b> ) Tj ET \\';
  const response = await downloadProgramme(title);
  expect(await readPdfText(await response.arrayBuffer())).toContain(title);
});

test.each([
  ['Season 2026/27', 'Season 2026-27 programme.pdf'],
  ['..\\..\\Gala', '..-..-Gala programme.pdf'],
  ['Gala\nSet-Cookie', 'Gala-Set-Cookie programme.pdf'],
  ['Gala\u202eexe.', 'Gala-exe. programme.pdf'],
  ['Gala"; x="봄', 'Gala"; x="봄 programme.pdf'],
])('the title %j gives the file name %j', async (title, expectedFileName) => {
  const { headers } = await downloadProgramme(title);
  const { parameters } = contentDisposition.parse(headers.get('content-disposition'));
  expect(parameters.filename).toBe(expectedFileName);
});
