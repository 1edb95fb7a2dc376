from django.urls import path

from wrenchline.generation.views import GenerationView

urlpatterns = [path("generate", GenerationView.as_view())]
