"""A loopback SMTP server without TLS that records what it receives."""

from contextlib import contextmanager
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            command = line.decode("latin-1").strip()
            self.server.commands.append(command)
            if command.upper() == "DATA":
                self.wfile.write(b"354 continue\r\n")
                self.server.messages.append(b"".join(iter(self.rfile.readline, b".\r\n")))
            self.wfile.write(self.choose_reply(command))

    def choose_reply(self, command):
        if "gone@" in command:
            return b"550 gone@example.org is unknown\r\n"
        if "later@" in command:
            return b"451 later@example.org cannot be checked\r\n"
        return b"221 closing\r\n" if command.upper() == "QUIT" else b"250 ok\r\n"


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.commands = []
        self.messages = []


@contextmanager
def run_smtp_server():
    with SmtpServer() as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()
