import { endpoints } from '@ripieno/core';
import type {
  BoardNotice,
  Notice,
  NoticeDetail,
  NoticeInput,
  NoticeQuery,
  NoticeUpdate,
} from '@ripieno/core/contracts/notices';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';

export function useNoticeSearch(query: NoticeQuery): Resource<BoardNotice[]> {
  return useApiPages(endpoints.searchNotices, { query }, { keepsPreviousData: true });
}

export function useNotice(noticeId: string): Resource<NoticeDetail> {
  return useApiQuery(endpoints.getNotice, { params: { noticeId } });
}

export function useGroupNotices(groupId: string): Resource<Notice[]> {
  return useApiPages(endpoints.listGroupNotices, { params: { groupId }, query: {} });
}

export function createNotice(groupId: string, body: NoticeInput): Promise<Notice> {
  return sendWrite(endpoints.createNotice, { params: { groupId }, body });
}

export function updateNotice(noticeId: string, body: NoticeUpdate): Promise<Notice> {
  return sendWrite(endpoints.updateNotice, { params: { noticeId }, body });
}
