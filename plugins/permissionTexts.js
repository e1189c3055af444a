/** The reasons that iOS shows when it asks for a permission. They are part of the native build. */
export const PERMISSION_TEXTS = {
  ar: {
    camera: "التقاط صورة أو فيديو لرسالة أو منشور أو نموذج أو لملفك الشخصي.",
    microphone: "تسجيل صوت الفيديو الذي تصوّره.",
    photos: "اختيار صور وفيديوهات لرسالة أو منشور أو نموذج أو لملفك الشخصي.",
  },
  de: {
    camera:
      "Nimm ein Foto oder Video für eine Nachricht, einen Beitrag, ein Formular oder dein Profil auf.",
    microphone: "Nimm den Ton zu deinen Videos auf.",
    photos:
      "Wähle Fotos und Videos für eine Nachricht, einen Beitrag, ein Formular oder dein Profil.",
  },
  en: {
    camera: "Take a photo or video for a message, post, form or your profile.",
    microphone: "Record the sound of a video that you take.",
    photos: "Choose photos and videos for a message, post, form or your profile.",
  },
  es: {
    camera: "Haz una foto o un vídeo para un mensaje, una publicación, un formulario o tu perfil.",
    microphone: "Graba el sonido de tus vídeos.",
    photos: "Elige fotos y vídeos para un mensaje, una publicación, un formulario o tu perfil.",
  },
  fr: {
    camera:
      "Prenez une photo ou une vidéo pour un message, un article, un formulaire ou votre profil.",
    microphone: "Enregistrez le son de vos vidéos.",
    photos:
      "Choisissez des photos et vidéos pour un message, un article, un formulaire ou votre profil.",
  },
  it: {
    camera:
      "Scatta una foto o registra un video per un messaggio, un post, un modulo o il tuo profilo.",
    microphone: "Registra l’audio dei tuoi video.",
    photos: "Scegli foto e video per un messaggio, un post, un modulo o il tuo profilo.",
  },
  pl: {
    camera: "Zrób zdjęcie lub nagraj film do wiadomości, posta, formularza lub profilu.",
    microphone: "Nagrywaj dźwięk do swoich filmów.",
    photos: "Wybierz zdjęcia i filmy do wiadomości, posta, formularza lub profilu.",
  },
  ro: {
    camera:
      "Fă o fotografie sau filmează pentru un mesaj, o postare, un formular sau profilul tău.",
    microphone: "Înregistrează sunetul videoclipurilor tale.",
    photos:
      "Alege fotografii și videoclipuri pentru un mesaj, o postare, un formular sau profilul tău.",
  },
  tr: {
    camera: "Mesaj, gönderi, form veya profiliniz için fotoğraf ya da video çekin.",
    microphone: "Çektiğiniz videonun sesini kaydedin.",
    photos: "Mesaj, gönderi, form veya profiliniz için fotoğraf ve video seçin.",
  },
  uk: {
    camera: "Знімайте фото чи відео для повідомлення, допису, форми або профілю.",
    microphone: "Записуйте звук до своїх відео.",
    photos: "Вибирайте фото й відео для повідомлення, допису, форми або профілю.",
  },
  vi: {
    camera: "Chụp ảnh hoặc quay video cho tin nhắn, bài viết, biểu mẫu hoặc hồ sơ của bạn.",
    microphone: "Ghi âm thanh cho video bạn quay.",
    photos: "Chọn ảnh và video cho tin nhắn, bài viết, biểu mẫu hoặc hồ sơ của bạn.",
  },
};
