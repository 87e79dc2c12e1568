{% if error %}<p class="error" id="error" role="alert">{{ error }}</p>{% endif %}
