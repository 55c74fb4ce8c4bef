"""Push titles and bodies. They can appear on a lock screen, so they name no person or treatment."""

from esen.models.notifications import NotificationKind
from esen.models.users import Language

NOTIFICATION_TEXTS: dict[NotificationKind, dict[Language, tuple[str, str]]] = {
    NotificationKind.REQUEST_RECEIVED: {
        Language.EN: ("New request", "A patient is waiting for your offer."),
        Language.TR: ("Yeni talep", "Bir hasta teklifinizi bekliyor."),
    },
    NotificationKind.REQUEST_OFFERED: {
        Language.EN: ("New offer", "A centre has answered your request."),
        Language.TR: ("Yeni teklif", "Bir merkez talebinize teklif verdi."),
    },
    NotificationKind.REQUEST_ACCEPTED: {
        Language.EN: ("Offer accepted", "A patient has accepted your offer."),
        Language.TR: ("Teklifiniz kabul edildi", "Bir hasta teklifinizi kabul etti."),
    },
    NotificationKind.REQUEST_DECLINED: {
        Language.EN: ("A centre declined", "You can add other centres to your request."),
        Language.TR: ("Bir merkez teklif vermedi", "Talebinize başka merkezler ekleyebilirsiniz."),
    },
    NotificationKind.REQUEST_EXPIRED: {
        Language.EN: ("Request expired", "You can send it again at any time."),
        Language.TR: ("Talebinizin süresi doldu", "Dilediğiniz zaman yeniden gönderebilirsiniz."),
    },
    NotificationKind.APPOINTMENT_REQUESTED: {
        Language.EN: ("Appointment request", "A patient is waiting for your answer."),
        Language.TR: ("Yeni randevu talebi", "Bir hasta yanıtınızı bekliyor."),
    },
    NotificationKind.APPOINTMENT_CONFIRMED: {
        Language.EN: ("Appointment confirmed", "The centre is expecting you."),
        Language.TR: ("Randevunuz onaylandı", "Merkez sizi bekliyor."),
    },
    NotificationKind.APPOINTMENT_DECLINED: {
        Language.EN: ("Appointment not confirmed", "You can choose another time."),
        Language.TR: ("Randevunuz onaylanmadı", "Başka bir saat seçebilirsiniz."),
    },
    NotificationKind.APPOINTMENT_CANCELLED: {
        Language.EN: ("Appointment cancelled", "An upcoming appointment was cancelled."),
        Language.TR: ("Randevu iptal edildi", "Yaklaşan bir randevu iptal edildi."),
    },
    NotificationKind.APPOINTMENT_COMPLETED: {
        Language.EN: ("How was your visit?", "Your review helps other patients choose."),
        Language.TR: ("Randevunuz nasıl geçti?", "Yorumunuz diğer hastalara yol gösterir."),
    },
    NotificationKind.THREAD_MESSAGE: {
        Language.EN: ("New message", "Open the conversation to read it."),
        Language.TR: ("Yeni mesaj", "Okumak için sohbeti açın."),
    },
    NotificationKind.CENTRE_REVIEWED: {
        Language.EN: ("New review", "A patient has reviewed your centre."),
        Language.TR: ("Yeni yorum", "Bir hasta merkezinizi değerlendirdi."),
    },
}
