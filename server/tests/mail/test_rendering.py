from trachtblick.mail.rendering import Row, Section, UnsubscribeLink, render_mail


def test_user_text_is_escaped_in_html_only():
    section = Section("Heading", [Row("<b>A & B</b>", "Text")])

    content = render_mail("de", "Subject", "Footer", sections=[section])

    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in content.html
    assert content.text == "Heading\n<b>A & B</b>: Text\n\nFooter\n\nTrachtblick"


def test_unsubscribe_link_adds_one_click_headers():
    link = UnsubscribeLink("Abbestellen", "https://example.org/unsubscribe?token=1")

    content = render_mail("de", "Subject", "Footer", unsubscribe_link=link)

    assert content.headers == {
        "List-Unsubscribe": "<https://example.org/unsubscribe?token=1>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
