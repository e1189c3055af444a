import { getBaseLanguage } from "../../common/languages.js";

// The translations are model-written.
export const MAIL_TEXTS = {
  en: {
    emailConfirmation: "Confirm your e-mail address",
    passwordReset: "Reset your password",
    instruction: "Enter this code in Everyhand. It is valid for {minutes} minutes.",
    warning: "Do not share it with anyone. If you did not ask for it, ignore this e-mail.",
  },
  de: {
    emailConfirmation: "E-Mail-Adresse bestätigen",
    passwordReset: "Passwort zurücksetzen",
    instruction: "Gib diesen Code in Everyhand ein. Er ist {minutes} Minuten gültig.",
    warning: "Gib ihn nicht weiter. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.",
  },
  tr: {
    emailConfirmation: "E-posta adresinizi doğrulayın",
    passwordReset: "Şifrenizi sıfırlayın",
    instruction: "Bu kodu Everyhand uygulamasına girin. Kod {minutes} dakika geçerlidir.",
    warning: "Kodu kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı dikkate almayın.",
  },
  pl: {
    emailConfirmation: "Potwierdź adres e-mail",
    passwordReset: "Zresetuj hasło",
    instruction: "Wpisz ten kod w aplikacji Everyhand. Jest ważny przez {minutes} minut.",
    warning: "Nie udostępniaj go nikomu. Jeśli to nie Twoja prośba, zignoruj tę wiadomość.",
  },
  ro: {
    emailConfirmation: "Confirmă adresa de e-mail",
    passwordReset: "Resetează parola",
    instruction: "Introdu acest cod în Everyhand. Este valabil {minutes} de minute.",
    warning: "Nu îl da nimănui. Dacă nu l-ai cerut, ignoră acest e-mail.",
  },
  uk: {
    emailConfirmation: "Підтвердьте адресу електронної пошти",
    passwordReset: "Скидання пароля",
    instruction: "Введіть цей код у застосунку Everyhand. Він дійсний {minutes} хвилин.",
    warning: "Нікому його не повідомляйте. Якщо ви його не запитували, проігноруйте цей лист.",
  },
  ar: {
    emailConfirmation: "تأكيد عنوان بريدك الإلكتروني",
    passwordReset: "إعادة تعيين كلمة المرور",
    instruction: "أدخل هذا الرمز في تطبيق Everyhand. الرمز صالح لمدة {minutes} دقيقة.",
    warning: "لا تشاركه مع أحد. إذا لم تطلبه، فتجاهل هذه الرسالة.",
  },
  es: {
    emailConfirmation: "Confirma tu dirección de correo",
    passwordReset: "Restablece tu contraseña",
    instruction: "Introduce este código en Everyhand. Es válido durante {minutes} minutos.",
    warning: "No lo compartas con nadie. Si no lo has solicitado, ignora este correo.",
  },
  fr: {
    emailConfirmation: "Confirmez votre adresse e-mail",
    passwordReset: "Réinitialisez votre mot de passe",
    instruction: "Saisissez ce code dans Everyhand. Il est valable {minutes} minutes.",
    warning: "Ne le communiquez à personne. Si vous ne l’avez pas demandé, ignorez cet e-mail.",
  },
  it: {
    emailConfirmation: "Conferma il tuo indirizzo e-mail",
    passwordReset: "Reimposta la password",
    instruction: "Inserisci questo codice in Everyhand. È valido per {minutes} minuti.",
    warning: "Non condividerlo con nessuno. Se non lo hai richiesto, ignora questa e-mail.",
  },
  vi: {
    emailConfirmation: "Xác nhận địa chỉ email của bạn",
    passwordReset: "Đặt lại mật khẩu",
    instruction: "Nhập mã này vào Everyhand. Mã có hiệu lực trong {minutes} phút.",
    warning: "Không chia sẻ mã với bất kỳ ai. Nếu bạn không yêu cầu mã, hãy bỏ qua email này.",
  },
};

/** The `{ subject, text }` of the mail that carries `code`, in `language` or else in English. */
export function composeCodeMail({ purpose, language, companyName, username, code, validMinutes }) {
  const texts = MAIL_TEXTS[getBaseLanguage(language)] ?? MAIL_TEXTS.en;
  const paragraphs = [
    texts.instruction.replace("{minutes}", validMinutes),
    code,
    texts.warning,
    `${companyName} · ${username}`,
  ];
  return { subject: `${texts[purpose]} · ${companyName}`, text: paragraphs.join("\n\n") };
}
