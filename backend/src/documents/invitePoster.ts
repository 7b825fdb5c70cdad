import { formatDate } from '@ripieno/core/rules/wallClock';
import { drawText, PDF_COLORS, renderPdf, type TextOptions } from './pdf';

const QR_CODE_SIZE = 280;

interface InvitePoster {
  groupName: string;
  inviteCode: string;
  inviteUrl: string;
  expiryDate: string;
}

export async function renderInvitePoster({
  groupName,
  inviteCode,
  inviteUrl,
  expiryDate,
}: InvitePoster): Promise<Buffer> {
  const { default: qrCode } = await import('qrcode');
  const qrImage = await qrCode.toBuffer(inviteUrl, { margin: 0, scale: 24 });

  return renderPdf({ title: `Join ${groupName}` }, (document) => {
    const drawLine = (text: string, options: TextOptions): void =>
      drawText(document, text, { align: 'center', ...options });
    const { width } = document.page;
    const { accent, secondaryText } = PDF_COLORS;

    drawLine('You’re invited to join', { y: 72, size: 22, typeface: 'semibold', color: accent });
    drawLine(groupName, {
      y: 112,
      size: groupName.length > 36 ? 26 : 44,
      typeface: 'serif',
      lineHeight: 1.15,
      maxLineCount: 3,
    });
    document.image(qrImage, (width - QR_CODE_SIZE) / 2, 270, { width: QR_CODE_SIZE });
    drawLine('Scan this with your phone’s camera,\nor open Ripieno and enter the code', {
      y: 585,
      size: 18,
      color: secondaryText,
    });
    drawLine(inviteCode, { y: 645, size: 54, typeface: 'semibold', color: accent });
    drawLine(`${inviteUrl}\nValid until ${formatDate(expiryDate, 'd MMMM yyyy')}`, {
      y: 740,
      size: 12,
      color: secondaryText,
    });
  });
}
