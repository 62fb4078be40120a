{# Mail clients need tables and inline styles. The colours are those of the app's light theme. #}
<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no, date=no">
<title>{{ subject }}</title>
</head>
<body style="margin:0;background:#faf7f1">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#faf7f1">
<tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;color:#221d14;font:17px/1.45 Roboto,Helvetica,Arial,sans-serif;text-align:left;word-break:break-word">
<tr><td style="padding:16px 24px;background:#f6b12b;border-radius:12px 12px 0 0;font-size:20px;font-weight:700"><span aria-hidden="true">&#x2B22;</span>&nbsp; Trachtblick</td></tr>
<tr><td style="padding:24px;background:#ffffff;border:1px solid #e6e0d4;border-top:0;border-radius:0 0 12px 12px">
<h1 style="margin:0;font-size:24px;line-height:1.25">{{ subject }}</h1>
{% if introduction %}
<p style="margin:16px 0 0">{{ introduction }}</p>
{% endif %}
{% if code %}
<p style="margin:24px 0 0;padding:16px 0;background:#fdf0d2;border-radius:6px;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">{{ code }}</p>
{% endif %}
{% for section in sections %}
{% if section.heading != subject %}
<h2 style="margin:24px 0 0;padding:8px 12px;background:#fdf0d2;border-radius:6px;color:#8a5300;font-size:17px">{{ section.heading }}</h2>
{% endif %}
{% for row in section.rows %}
<p style="margin:12px 0 0{{ ';padding:12px 0 0;border-top:1px solid #e6e0d4' if not loop.first }}"><strong>{{ row.label }}</strong><br><span style="font-size:15px">{{ row.text }}</span></p>
{% endfor %}
{% endfor %}
</td></tr>
<tr><td style="padding:16px 24px 0;color:#686155;font-size:14px">
{{ footer }}
{% if unsubscribe_link %}
<br><a href="{{ unsubscribe_link.url }}" style="display:inline-block;padding:12px 0;color:#8a5300">{{ unsubscribe_link.label }}</a>
{% endif %}
</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
