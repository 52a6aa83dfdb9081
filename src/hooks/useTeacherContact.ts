import { useTranslation } from 'react-i18next';

import type { LinkedStudent } from '../api/types';
import { useToast } from '../components/Toast';
import { useServices } from '../context/ServicesContext';

interface TeacherContact {
  hasNumber: boolean;
  callTeacher(): Promise<void>;
  /** Offers a call if WhatsApp is not installed. The user sends `message` from WhatsApp. */
  openWhatsApp(message?: string): Promise<void>;
}

/** A teacher with only one of the two numbers is called and messaged on that number. */
export function useTeacherContact(teacher: LinkedStudent['teacher']): TeacherContact {
  const { t } = useTranslation();
  const { dialogs, links } = useServices();
  const showToast = useToast();
  const callNumber = teacher.phone ?? teacher.whatsapp;
  const whatsAppNumber = teacher.whatsapp ?? teacher.phone;

  async function callTeacher(): Promise<void> {
    // A rejection can mean that the user cancelled the system's call prompt, which is no error.
    if (callNumber) await links.openDialer(callNumber).catch(() => {});
  }

  async function offerCall(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('contact.whatsAppMissingTitle'),
      message: t('contact.whatsAppMissingMessage', { teacher: teacher.name }),
      confirmLabel: t('contact.callInstead'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await callTeacher();
  }

  async function openWhatsApp(message?: string): Promise<void> {
    if (!whatsAppNumber) return;
    try {
      if (await links.isWhatsAppInstalled()) await links.openWhatsApp(whatsAppNumber, message);
      else await offerCall();
    } catch {
      showToast(t('contact.whatsAppFailed'), 'danger');
    }
  }

  return { hasNumber: callNumber !== null, callTeacher, openWhatsApp };
}
