from trachtblick.mail.mailer import MailRejectedError, MailServerError


class InMemoryMailer:
    def __init__(self):
        self.sent = []
        self.is_down = False
        self.rejected_recipients = set()

    def send(self, mail):
        if self.is_down:
            raise MailServerError("ConnectionRefusedError")
        if mail.recipient in self.rejected_recipients:
            raise MailRejectedError("SMTPRecipientsRefused")
        self.sent.append(mail)

    def close(self):
        pass
