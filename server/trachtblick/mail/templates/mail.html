<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#faf7f1;color:#221d14;font:16px/1.5 Roboto,Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:0 auto;background:#ffffff;border-radius:12px;overflow:hidden">
<div style="padding:16px 24px;background:#f6b12b;font-size:20px;font-weight:700">Trachtblick</div>
<div style="padding:24px">
<h1 style="margin:0 0 16px;font-size:20px">{{ subject }}</h1>
{% for section in sections %}
<p style="margin:0 0 16px">{% if section.heading %}<strong>{{ section.heading }}</strong><br>{% endif %}{{ section.text }}</p>
{% endfor %}
{% if code %}
<p style="margin:0 0 16px;padding:16px;background:#fdf0d2;border-radius:8px;font-size:30px;font-weight:700;letter-spacing:5px;text-align:center">{{ code }}</p>
{% endif %}
<p style="margin:0;color:#686155;font-size:14px">{{ footer }}
{% if unsubscribe_link %}
<a href="{{ unsubscribe_link.url }}" style="color:#8a5300">{{ unsubscribe_link.label }}</a>
{% endif %}
</p>
</div>
</div>
</body>
</html>
