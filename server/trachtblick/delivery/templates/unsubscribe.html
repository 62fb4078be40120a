<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>{{ page.heading }} · Trachtblick</title>
<style>
body { margin: 0; background: #faf7f1; color: #221d14; font: 17px/1.5 Roboto, Helvetica, Arial, sans-serif; }
header { padding: 16px; background: #f6b12b; font-size: 20px; font-weight: 700; text-align: center; }
main { max-width: 480px; margin: 0 auto; padding: 24px 16px; }
h1 { font-size: 22px; line-height: 1.3; }
button { width: 100%; min-height: 50px; border: 0; border-radius: 6px; background: #f6b12b; color: inherit; font: inherit; font-weight: 700; }
</style>
</head>
<body>
<header>Trachtblick</header>
<main>
<h1>{{ page.heading }}</h1>
<p>{{ page.text }}</p>
{% if page.button_label %}
<form method="post"><button>{{ page.button_label }}</button></form>
{% endif %}
</main>
</body>
</html>
